import { Fragment, type ComponentProps } from 'react';
import { Text } from 'react-native';

import { useWording } from '@/core/i18n/wording';
import { AppText } from '@/shared/components';

type Props = ComponentProps<typeof AppText> & { facts: string[] };

/** Short facts on one line, with dots between them. */
export function Facts({ facts, ...text }: Props) {
  const { dotted } = useWording();
  return (
    <AppText {...text}>
      {facts.map((fact, index) => (
        <Fragment key={index}>
          {index > 0 && ' · '}
          <Text>{dotted(fact)}</Text>
        </Fragment>
      ))}
    </AppText>
  );
}
