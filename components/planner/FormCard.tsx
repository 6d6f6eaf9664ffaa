import type { ReactElement, ReactNode } from 'react';

import { Card, Stack } from '@/components/ui';

export function FormCard({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card>
      <Stack gap="lg">{children}</Stack>
    </Card>
  );
}
