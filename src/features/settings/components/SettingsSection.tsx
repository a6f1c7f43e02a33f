import type { ReactElement, ReactNode } from 'react';
import { Card, SectionLabel } from '#shared/components';

export function SettingsSection({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactElement {
  return (
    <>
      <SectionLabel label={label} className="mt-3" />
      <Card padding="rows">{children}</Card>
    </>
  );
}
