import type { ReactNode } from 'react';
import { View } from 'react-native';
import { arrowKeyFocus } from './keys';
import { Pressable } from './pressable';
import { Text } from './text';
import { makeStyles } from './theme';

interface TabsProps<Value extends string> {
  label: string;
  tabs: readonly { value: Value; label: string; count?: number }[];
  value: Value;
  onChange: (value: Value) => void;
  /** `line` switches a screen's content; `segmented` switches a mode or a period. */
  variant?: 'line' | 'segmented';
}

export function Tabs<Value extends string>({
  label,
  tabs,
  value,
  onChange,
  variant = 'line',
}: TabsProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View
      role="tablist"
      aria-label={label}
      style={styles[variant]}
      {...arrowKeyFocus('[role=tab]')}
    >
      {tabs.map((tab) => {
        const isSelected = tab.value === value;
        return (
          <Pressable
            key={tab.value}
            role="tab"
            aria-selected={isSelected}
            tabIndex={isSelected ? 0 : -1}
            onPress={() => onChange(tab.value)}
            style={[styles.tab, styles[`${variant}Tab`], isSelected && styles[`${variant}On`]]}
          >
            <Text variant="label" color={isSelected ? 'text' : 'muted'} numberOfLines={1}>
              {tab.label}
            </Text>
            {tab.count !== undefined && (
              <Text variant="caption" color="muted" tabular>
                {tab.count}
              </Text>
            )}
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors, layout, radius, space, target }) => ({
  tab: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs + 2,
    minHeight: target,
    paddingHorizontal: space.md,
  },
  line: {
    flexDirection: 'row',
    paddingHorizontal: space.xs,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  lineTab: {
    flexGrow: layout.isPhone ? 1 : 0,
    marginBottom: -1,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  lineOn: { borderColor: colors.accent },
  segmented: { flexDirection: 'row', borderRadius: radius.md, backgroundColor: colors.canvas },
  segmentedTab: {
    flexGrow: 1,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radius.md,
  },
  segmentedOn: { borderColor: colors.borderStrong, backgroundColor: colors.raised },
}));
