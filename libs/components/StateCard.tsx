import type { ReactElement } from 'react';
import { Button, type Action } from './Button';
import { Card } from './Card';
import { IconBox, type IconName } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';

interface StateCardProps {
  icon: IconName;
  title: string;
  message: string;
  action?: Action;
  testID?: string;
}

/** An empty, error, permission or finished state. */
export function StateCard({
  icon,
  title,
  message,
  action,
  testID,
}: StateCardProps): ReactElement {
  return (
    <Card testID={testID}>
      <Column gap="small" align="center">
        <IconBox name={icon} size={56} />
        <Text role="heading" variant="title" isCentered>
          {title}
        </Text>
        <Text color="secondaryText" isCentered>
          {message}
        </Text>
      </Column>
      {action && <Button {...action} />}
    </Card>
  );
}
