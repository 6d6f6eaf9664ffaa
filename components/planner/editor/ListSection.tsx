import type { ReactElement, ReactNode } from 'react';

import { IconBadge, ListCard, ListRow, SectionHeader } from '@/components/ui';

const ADD_BADGE_SIZE = 32;

interface ListSectionProps {
  title: string;
  addLabel: string;
  addHint?: string;
  onAdd: () => void;
  children: ReactNode[];
}

/** A titled card of rows that ends with a row for adding one. */
export function ListSection({
  title,
  addLabel,
  addHint,
  onAdd,
  children,
}: ListSectionProps): ReactElement {
  return (
    <>
      <SectionHeader title={title} count={children.length || undefined} />
      <ListCard>
        {children}
        <ListRow
          title={addLabel}
          titleColor="accent"
          subtitle={addHint}
          aria-label={addLabel}
          leading={<IconBadge icon="add" size={ADD_BADGE_SIZE} />}
          hasChevron={false}
          onPress={onAdd}
        />
      </ListCard>
    </>
  );
}
