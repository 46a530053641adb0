import type { ReactNode } from 'react';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { selectTab } from '../../../data/selectors';
import { TAB_COLORS } from '../../../design/tokens';
import { t } from '../../../i18n';
import { View } from '../../../platform/View';
import { useDatabaseState, useRuntime } from '../../../runtime/RuntimeContext';
import { useRadioGroup } from '../../keyboard/useRadioGroup';
import { updateTab } from '../tabCommands';

export function TabColorPicker({ tabId }: { tabId: string }): ReactNode {
  const runtime = useRuntime();
  const selectedColor = useDatabaseState((state) => selectTab(state, tabId)?.color);
  const getRadioProps = useRadioGroup([...TAB_COLORS.keys()], selectedColor, (color) =>
    updateTab(runtime, tabId, { color }),
  );
  return (
    <View role="radiogroup" aria-label={t('tabs.colorGroup')} className="-mx-1 mb-1 flex-row">
      {TAB_COLORS.map(({ name, value }, color) => (
        <Touchable
          key={name}
          {...getRadioProps(color)}
          aria-label={t(`tabs.colors.${name}`)}
          className="h-11 flex-1 items-center justify-center rounded-control"
        >
          <View
            className="h-7 w-7 items-center justify-center rounded-full"
            style={{ backgroundColor: value }}
          >
            {color === selectedColor && <Icon name="checkmark" size={18} color="white" />}
          </View>
        </Touchable>
      ))}
    </View>
  );
}
