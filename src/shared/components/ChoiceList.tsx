import { Fragment, type ComponentProps } from 'react';

import { Card, Divider } from './Card';
import { Row } from './Row';

type Choice = ComponentProps<typeof Row> & { isChosen: boolean };

/** A card of rows, with a tick on the chosen one. */
export function ChoiceList({ choices }: { choices: Choice[] }) {
  return (
    <Card role="radiogroup">
      {choices.map(({ isChosen, ...row }, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          <Row
            {...row}
            role="radio"
            aria-checked={isChosen}
            endIcon={isChosen ? 'checkmark-circle' : undefined}
          />
        </Fragment>
      ))}
    </Card>
  );
}
