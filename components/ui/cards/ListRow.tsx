import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Caption } from '@/components/ui/Caption';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { ColorName } from '@/theme/colors';

interface ListRowProps {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  isTitleBold?: boolean;
  /** For the user's own text, which may be long. */
  maxLineCount?: number;
  leading?: ReactNode;
  value?: string;
  /** Names the row's action in place of the chevron. */
  actionLabel?: string;
  /** Replaces the chevron; null shows nothing. */
  trailing?: ReactNode;
  /** What a screen reader says for `trailing`. */
  trailingLabel?: string;
  onPress?: () => void;
}

const ROW_CLASS_NAME = 'min-h-[52px] flex-row items-center gap-3 px-3.5 py-2.5';

export function ListRow(props: ListRowProps): ReactElement {
  const {
    title,
    subtitle,
    titleColor,
    isTitleBold,
    maxLineCount,
    leading,
    value,
    actionLabel,
    trailing,
    trailingLabel,
    onPress,
  } = props;
  const hasChevron = onPress !== undefined && trailing === undefined && actionLabel === undefined;
  const content = (
    <>
      {leading}
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <View className="max-w-full">
          <Text weight={isTitleBold ? 'semibold' : 'regular'} color={titleColor} numberOfLines={maxLineCount}>
            {title}
          </Text>
          {subtitle ? <Caption numberOfLines={maxLineCount}>{subtitle}</Caption> : null}
        </View>
        {value ? (
          <Text size="label" color="textMuted" className="max-w-full">
            {value}
          </Text>
        ) : null}
      </View>
      {actionLabel ? (
        <Text weight="semibold" color="link">
          {actionLabel}
        </Text>
      ) : null}
      {hasChevron ? <Icon name="chevron-forward" size={18} color="textMuted" /> : trailing}
    </>
  );

  const label = [title, subtitle, value, trailingLabel, actionLabel].filter(Boolean).join(', ');
  if (!onPress) {
    // A title and its value are read together, while a control in `trailing` stays reachable.
    const isOneElement = Boolean(value ?? trailingLabel);
    return (
      <View
        accessible={isOneElement}
        aria-label={isOneElement ? label : undefined}
        className={ROW_CLASS_NAME}
      >
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className={`${ROW_CLASS_NAME} active:bg-surfaceMuted`}
    >
      {content}
    </Pressable>
  );
}
