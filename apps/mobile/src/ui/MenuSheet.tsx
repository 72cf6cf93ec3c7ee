import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { IconName } from './icon-set.ts';
import { Icon } from './Icon.tsx';
import { RowContent } from './ListRow.tsx';
import { useModalDismissal } from './modal-dismissal.ts';
import type { Option } from './SegmentedControl.tsx';
import { Sheet, type SheetProps } from './Sheet.tsx';
import { Touchable } from './Touchable.tsx';

type BaseProps = Pick<SheetProps, 'title' | 'isOpen' | 'onClose'>;

export interface MenuItem {
  label: string;
  onPress: () => void;
  subtitle?: string;
  icon?: IconName;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

/** A list of actions. Choosing one closes the sheet, then runs it. */
export function MenuSheet({
  title,
  isOpen,
  onClose,
  items,
}: BaseProps & { items: MenuItem[] }): ReactElement {
  const { isDismissing, runAfterDismissal, onDismiss } = useModalDismissal();

  function chooseItem(item: MenuItem): void {
    runAfterDismissal(() => {
      onClose();
      item.onPress();
    });
  }

  return (
    <Sheet title={title} isOpen={isOpen && !isDismissing} onClose={onClose} onDismiss={onDismiss}>
      <View>
        {items.map((item) => (
          <Touchable
            key={item.label}
            role="button"
            aria-label={item.label}
            accessibilityHint={item.subtitle}
            disabled={item.isDisabled}
            onPress={() => chooseItem(item)}
          >
            <RowContent
              title={item.label}
              subtitle={item.subtitle}
              icon={item.icon}
              isDestructive={item.isDestructive}
            />
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}

interface OptionSheetProps<Value> extends BaseProps {
  options: readonly (Option<Value> & { subtitle?: string; icon?: IconName })[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A single choice. Choosing closes the sheet. */
export function OptionSheet<Value>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  function selectOption(option: Option<Value>): void {
    sheetProps.onClose();
    onChange(option.value);
  }
  return (
    <Sheet {...sheetProps}>
      <View role="radiogroup" aria-label={sheetProps.title}>
        {options.map((option) => (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={option.label}
            accessibilityHint={option.subtitle}
            aria-checked={option.value === value}
            onPress={() => selectOption(option)}
          >
            <RowContent title={option.label} subtitle={option.subtitle} icon={option.icon}>
              {option.value === value && <Icon name="check" color="accentText" />}
            </RowContent>
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}
