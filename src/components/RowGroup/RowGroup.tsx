import type { ReactElement, ReactNode } from 'react';
import { Card } from '../Card/Card';
import { ICON_ROW_INSET } from '../ListRow/ListRow';
import { SectionHeader } from '../SectionHeader/SectionHeader';

interface RowGroupProps {
  title: string;
  children: ReactNode;
}

/** A heading above a card of list rows with leading icons. */
export function RowGroup({ title, children }: RowGroupProps): ReactElement {
  return (
    <>
      <SectionHeader title={title} />
      <Card dividerInset={ICON_ROW_INSET}>{children}</Card>
    </>
  );
}
