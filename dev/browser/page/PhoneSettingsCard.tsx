import { useEffect, useReducer } from 'react';
import { PERMISSION_NAMES, type PermissionName } from '#shared/device';
import { getPermissionOverride, setPermissionOverride } from '../device/permissionOverrides';
import { isPhoneOffline } from '../phone/phoneControls';
import { getPhoneWindow, type Phone } from './phones';
import { SwitchField } from './SwitchField';

export function PhoneSettingsCard({ phone }: { phone: Phone }) {
  // The values live in localStorage, which the phone's frame writes to as well.
  const [, rerender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => {
    window.addEventListener('storage', rerender);
    return () => window.removeEventListener('storage', rerender);
  }, []);

  function setOffline(isOffline: boolean) {
    getPhoneWindow(phone)?.phoneControls?.setOffline(isOffline);
    rerender();
  }

  function setPermission(name: PermissionName, isAllowed: boolean) {
    setPermissionOverride(phone.namespace, name, isAllowed ? 'granted' : 'denied');
    rerender();
  }

  return (
    <section className="card" aria-label={`${phone.label} settings`}>
      <header className="field">
        <h2>{phone.label}</h2>
        <button onClick={() => getPhoneWindow(phone)?.location.reload()}>Restart app</button>
      </header>
      <SwitchField label="Offline" isOn={isPhoneOffline(phone.namespace)} onChange={setOffline} />
      {PERMISSION_NAMES.map(name => (
        <SwitchField
          key={name}
          label={`Allow ${name}`}
          isOn={getPermissionOverride(phone.namespace, name) !== 'denied'}
          onChange={isAllowed => setPermission(name, isAllowed)}
        />
      ))}
    </section>
  );
}
