import type { ReactElement, ReactNode } from 'react';
import { Column } from './Stack';
import { Text, type TextProps } from './Text';

const LABEL_STYLE = { maxWidth: '100%' } as const;

interface RowLabelsProps extends Pick<
  TextProps,
  'variant' | 'color' | 'numberOfLines'
> {
  title: string;
  subtitle?: string;
  children?: ReactNode;
}

/** A title in its own direction, kept at the start of the row whatever that direction is. */
export function RowLabels({
  title,
  subtitle,
  variant = 'label',
  color,
  numberOfLines = 2,
  children,
}: RowLabelsProps): ReactElement {
  return (
    <Column gap="none" align="flex-start" isFlexible>
      <Text
        variant={variant}
        color={color}
        direction="auto"
        numberOfLines={numberOfLines}
        style={LABEL_STYLE}
      >
        {title}
      </Text>
      {subtitle !== undefined && (
        <Text variant="secondary" style={LABEL_STYLE}>
          {subtitle}
        </Text>
      )}
      {children}
    </Column>
  );
}
