import {
  Children,
  createContext,
  useContext,
  useEffect,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type SetStateAction,
} from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { ErrorCode } from '@/domain/errors';

import { FieldError } from './FieldError';

const MIN_SCREEN_WIDTH_POINTS = { short: 280, long: 375 };

type ErrorsByLabel = Record<string, ErrorCode | undefined>;

const RowErrorsContext = createContext<Dispatch<SetStateAction<ErrorsByLabel>> | null>(null);

interface FieldRowProps extends PropsWithChildren {
  /** The relative width of each child; equal by default. */
  weights?: number[];
  /** Long values also stack on a narrow phone. */
  valueLength?: 'short' | 'long';
}

/** Puts fields side by side, with their errors below at full width. Large text stacks them. */
export function FieldRow({ weights, valueLength = 'short', children }: FieldRowProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const [errors, setErrors] = useState<ErrorsByLabel>({});
  const isStacked = width / fontScale < MIN_SCREEN_WIDTH_POINTS[valueLength];
  return (
    <View className="gap-1.5">
      <View className={`gap-3 ${isStacked ? '' : 'flex-row'}`}>
        <RowErrorsContext value={isStacked ? null : setErrors}>
          {Children.map(children, (child, index) => (
            <View style={!isStacked && { flex: weights?.[index] ?? 1 }}>{child}</View>
          ))}
        </RowErrorsContext>
      </View>
      {Object.entries(errors).map(([label, errorCode]) => (
        <FieldError key={label} errorCode={errorCode} />
      ))}
    </View>
  );
}

/** Shows a field's error below the field, or hands it to the enclosing FieldRow. */
export function FieldErrorSlot({
  label,
  errorCode,
}: {
  label: string;
  errorCode: ErrorCode | undefined;
}): ReactElement | null {
  const setRowErrors = useContext(RowErrorsContext);
  useEffect(() => {
    if (!setRowErrors || !errorCode) return undefined;
    setRowErrors((errors) => ({ ...errors, [label]: errorCode }));
    return () => setRowErrors((errors) => ({ ...errors, [label]: undefined }));
  }, [setRowErrors, label, errorCode]);
  return setRowErrors ? null : <FieldError errorCode={errorCode} />;
}
