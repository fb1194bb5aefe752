import type { Rule } from '@crm/core/automation';
import type { Stage } from '@crm/core/pipelines';
import { inOrder, MINUTE, newId } from '@crm/core/values';
import { useLingui } from '@lingui/react/macro';
import Plus from 'lucide-react-native/icons/plus';
import Zap from 'lucide-react-native/icons/zap';
import ZapOff from 'lucide-react-native/icons/zap-off';
import { useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useRows } from '@/data';
import { formatDuration } from '@/i18n';
import { Button, ListRow, makeStyles } from '@/ui';
import { RuleEditor } from './rule-editor';

/** A stage's rules, under its column. */
export function StageRules({ stage }: { stage: Stage }): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const rules = inOrder(useRows('rules').filter(({ stageId }) => stageId === stage.id));
  const [edited, setEdited] = useState<Rule>();
  const { id: stageId, name } = stage;

  function whenOf({ trigger }: Rule) {
    if (trigger.type !== 'idle')
      return trigger.type === 'enter' ? t`When a lead enters` : t`When the customer writes`;
    const span = formatDuration(trigger.minutes * MINUTE);
    return t`After ${span} of quiet`;
  }
  const add = () =>
    setEdited({
      id: newId(),
      stageId,
      name: '',
      order: 0,
      active: true,
      trigger: { type: 'enter' },
      conditions: { tag: null },
      action: { type: 'launchBot', botId: '' },
    });

  return (
    <ScrollView style={styles.rules} contentContainerStyle={styles.list}>
      {rules.map((rule) => (
        <ListRow
          key={rule.id}
          icon={rule.active ? Zap : ZapOff}
          title={rule.name}
          subtitle={rule.active ? whenOf(rule) : t`Off`}
          onPress={() => setEdited(rule)}
          style={styles.rule}
        />
      ))}
      <Button
        icon={Plus}
        label={t`Add rule`}
        aria-label={t`Add rule to ${name}`}
        variant="ghost"
        onPress={add}
      />

      {edited && <RuleEditor initial={edited} onClose={() => setEdited(undefined)} />}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  rules: {
    flexGrow: 0,
    height: 220,
    marginHorizontal: 6,
    borderTopWidth: 2,
    borderColor: colors.accent,
  },
  list: { gap: space.xs, paddingVertical: space.sm },
  rule: {
    paddingHorizontal: space.sm,
    borderRadius: radius.md,
    backgroundColor: colors.accentSoft,
  },
}));
