import { useState } from 'react';
import { LOGO_SVG } from '#shared/theme';
import { SAMPLE_STAFF_EMAIL } from '../../server/sampleData/staffEmail';
import { ClockCard } from './ClockCard';
import { InboxCard } from './InboxCard';
import { PhoneFrame } from './PhoneFrame';
import { FIRST_PHONE, SECOND_PHONE } from './phones';
import { PhoneSettingsCard } from './PhoneSettingsCard';
import { SampleAccountsCard } from './SampleAccountsCard';
import { SwitchField } from './SwitchField';

const LOGO_URL = `data:image/svg+xml,${encodeURIComponent(LOGO_SVG)}`;
const SECOND_PHONE_STORAGE_KEY = 'afterglow-dev:hasSecondPhone';

export function DevPage() {
  const [hasSecondPhone, setHasSecondPhone] = useState(
    localStorage.getItem(SECOND_PHONE_STORAGE_KEY) === 'true',
  );
  const phones = hasSecondPhone ? [FIRST_PHONE, SECOND_PHONE] : [FIRST_PHONE];

  function toggleSecondPhone(isEnabled: boolean) {
    localStorage.setItem(SECOND_PHONE_STORAGE_KEY, String(isEnabled));
    setHasSecondPhone(isEnabled);
  }

  return (
    <div className="dev-page">
      <link rel="icon" href={LOGO_URL} />
      <aside className="sidebar" aria-label="Accounts and mail">
        <header className="brand">
          <img src={LOGO_URL} alt="" width={44} />
          <div>
            <h1>Afterglow</h1>
            <p className="hint">Local development</p>
          </div>
        </header>
        <SampleAccountsCard phones={phones} />
        <InboxCard />
      </aside>
      <main className="phones">
        {phones.map(phone => (
          <PhoneFrame key={phone.namespace} phone={phone} />
        ))}
      </main>
      <aside className="sidebar" aria-label="Simulation">
        <section className="card">
          <h2>Workspace</h2>
          <SwitchField label="Second phone" isOn={hasSecondPhone} onChange={toggleSecondPhone} />
          <a className="field" href="/console" target="_blank" rel="noreferrer">
            Moderators’ console <span aria-hidden>↗</span>
          </a>
          <p className="hint">Sign in as {SAMPLE_STAFF_EMAIL}. The code arrives in the inbox.</p>
          <a className="field" href="/openapi.json" target="_blank" rel="noreferrer">
            OpenAPI document <span aria-hidden>↗</span>
          </a>
        </section>
        <ClockCard />
        {phones.map(phone => (
          <PhoneSettingsCard key={phone.namespace} phone={phone} />
        ))}
      </aside>
    </div>
  );
}
