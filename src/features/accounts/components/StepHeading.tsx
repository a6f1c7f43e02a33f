import type { ReactElement } from 'react';
import { Text } from '#shared/components';

interface StepHeadingProps {
  title: string;
  description?: string;
}

export function StepHeading({ title, description }: StepHeadingProps): ReactElement {
  return (
    <>
      <Text role="heading" variant="display" className="py-2">
        {title}
      </Text>
      {description !== undefined && (
        <Text color="secondary" className="pb-6">
          {description}
        </Text>
      )}
    </>
  );
}
