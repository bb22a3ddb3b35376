import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface QrScannerProps {
  /** The camera runs only while this is true. */
  active: boolean;
  torchOn: boolean;
  style?: StyleProp<ViewStyle>;
  onReady(camera: { hasTorch: boolean }): void;
  /** Called for every frame that holds a QR code, so the same payload repeats. */
  onScan(payload: string): void;
  onError(): void;
}

export interface PagerProps {
  pageIndex: number;
  children: ReactElement[];
  style?: StyleProp<ViewStyle>;
  onPageChange(pageIndex: number): void;
}

/** A compact control that shows its value, and opens the system's picker when pressed. */
export interface DateTimeInputProps {
  mode: 'date' | 'time';
  value: Date;
  maximumDate?: Date;
  accessibilityLabel: string;
  onChange(value: Date): void;
}
