// Rows that share one card, with a hairline between them.
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { Card } from './Card';
import { Hairline } from './Hairline';

export function MenuCard({ children, testID }: { children: ReactNode; testID?: string }) {
  return (
    <Card flush testID={testID}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Hairline />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}
