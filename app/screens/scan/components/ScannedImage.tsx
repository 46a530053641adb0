import type { ReactNode } from 'react';
import { t } from '../../../i18n';
import { View } from '../../../platform/View';
import { ZoomableImage } from '../../../platform/ZoomableImage';

export function ScannedImage({ uri }: { uri: string }): ReactNode {
  return (
    <View className="flex-1 overflow-hidden rounded-control border border-border bg-surface">
      <ZoomableImage uri={uri} label={t('scan.image')} />
    </View>
  );
}
