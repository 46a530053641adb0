import type { ReactNode } from 'react';
import { t } from '../../i18n';
import { Button } from '../Button';
import type { IconName } from '../Icon';
import { ListRow } from '../ListRow';
import { isDialogOpen, openDialog } from './dialogStore';

export interface MenuAction {
  label: string;
  icon?: IconName;
  leading?: ReactNode;
  isDestructive?: boolean;
  isChecked?: boolean;
  /** Runs after the menu has closed, still within the user's gesture. */
  onPress: () => unknown;
}

interface ActionMenuOptions {
  title: string;
  message?: string;
  header?: ReactNode;
  /** False entries are omitted. */
  actions: (MenuAction | false)[];
}

export function showActionMenu({ title, message, header, actions }: ActionMenuOptions): void {
  // A browser can report one long-press as both a long-press and a contextmenu event.
  if (isDialogOpen()) return;
  void openDialog<MenuAction>({
    title,
    message,
    isMenu: true,
    renderContent: (close) => (
      <>
        {header}
        {actions.map(
          (action, index) =>
            action && (
              <ListRow
                key={index}
                label={action.label}
                icon={action.icon}
                leading={action.leading}
                isDestructive={action.isDestructive}
                aria-current={action.isChecked}
                trailingIcon={action.isChecked ? 'checkmark' : undefined}
                onPress={() => close(action)}
                className="-mx-2 rounded-control"
              />
            ),
        )}
      </>
    ),
    renderFooter: (close) => (
      <Button label={t('common.cancel')} variant="secondary" onPress={() => close()} />
    ),
  }).then((action) => action?.onPress());
}
