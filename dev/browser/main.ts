import './fonts.css';

const MAX_PHONE_WIDTH = 600;
const DEFAULT_NAMESPACE = 'phone-1';

// `?phone=<namespace>` shows one phone alone, and `?tools` shows the tools at any width.
const searchParams = new URLSearchParams(location.search);
const isPhoneWidth = window.innerWidth <= MAX_PHONE_WIDTH && !searchParams.has('tools');

if (searchParams.has('phone') || isPhoneWidth) {
  const { renderPhone } = await import('./phone/renderPhone');
  renderPhone({
    namespace: searchParams.get('phone') || DEFAULT_NAMESPACE,
    hasSimulatedInsets: searchParams.has('insets'),
  });
} else {
  const { renderDevPage } = await import('./page/renderDevPage');
  renderDevPage();
}
