import type { ReactNode } from 'react';
import { View } from '../../../platform/View';

const CORNER_CLASSES = [
  'left-0 top-0 rounded-tl-2xl border-l-[3px] border-t-[3px]',
  'right-0 top-0 rounded-tr-2xl border-r-[3px] border-t-[3px]',
  'bottom-0 left-0 rounded-bl-2xl border-b-[3px] border-l-[3px]',
  'bottom-0 right-0 rounded-br-2xl border-b-[3px] border-r-[3px]',
];
const LINE_CLASSES = [
  'w-1/2 bg-primary',
  'w-full bg-primary',
  'w-5/6 bg-primary',
  'w-full bg-pressed',
  'w-2/3 bg-pressed',
];

/** A page in a viewfinder, with its first lines recognized. */
export function ScanIllustration(): ReactNode {
  return (
    <View aria-hidden className="mb-6 h-32 w-32 items-center justify-center">
      {CORNER_CLASSES.map((className) => (
        <View key={className} className={`absolute h-7 w-7 border-primary ${className}`} />
      ))}
      <View className="h-24 w-20 justify-center gap-2.5 rounded-control bg-selection px-3">
        {LINE_CLASSES.map((className) => (
          <View key={className} className={`h-1 rounded-full ${className}`} />
        ))}
      </View>
    </View>
  );
}
