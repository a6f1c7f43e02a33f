import { format } from 'date-fns';
import { useCallback, useState } from 'react';
import type { Phone } from './phones';
import { useServerTime } from './useServerTime';

/** A 390×844 screen and its bezel. */
const FRAME_WIDTH = 414;
const FRAME_HEIGHT = 868;

function buildPhoneUrl({ namespace }: Phone): string {
  const searchParams = new URLSearchParams(location.search);
  searchParams.set('phone', namespace);
  searchParams.set('insets', '');
  return `/?${searchParams}`;
}

export function PhoneFrame({ phone }: { phone: Phone }) {
  const serverTime = useServerTime();
  const [scale, setScale] = useState(1);

  const observeSize = useCallback((slot: HTMLDivElement) => {
    const observer = new ResizeObserver(() =>
      setScale(Math.min(1, slot.clientWidth / FRAME_WIDTH, slot.clientHeight / FRAME_HEIGHT)),
    );
    observer.observe(slot);
    return () => observer.disconnect();
  }, []);

  return (
    <div className="phone-slot" ref={observeSize} style={{ width: FRAME_WIDTH }}>
      <div className="phone-frame" style={{ width: FRAME_WIDTH, height: FRAME_HEIGHT, scale }}>
        <iframe name={phone.namespace} title={phone.label} src={buildPhoneUrl(phone)} />
        <div className="status-bar" aria-hidden>
          <span>{serverTime && format(serverTime, 'HH:mm')}</span>
          <span className="camera-cutout" />
          <span>{phone.label}</span>
        </div>
        <div className="home-indicator" />
      </div>
    </div>
  );
}
