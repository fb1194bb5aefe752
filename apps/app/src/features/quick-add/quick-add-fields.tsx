import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { View } from 'react-native';
import { useViewer } from '@/data';
import { useStageOptions } from '@/features/pipeline/stages';
import { leadHref } from '@/features/shell/lead-route';
import { Banner, Button, FormSelect, FormTextField, InlineError, makeStyles, Text } from '@/ui';
import { useCountryOptions } from './country-options';
import type { QuickAdd } from './use-quick-add';

interface QuickAddFieldsProps extends QuickAdd {
  pipelineId?: string;
  autoFocus?: boolean;
}

export function QuickAddFields({
  form: { control },
  duplicate,
  save,
  pipelineId,
  autoFocus,
}: QuickAddFieldsProps): ReactNode {
  const { t } = useLingui();
  const { account } = useViewer();
  const { errors } = useFormState({ control });
  const countries = useCountryOptions();
  const stages = useStageOptions(pipelineId);
  const styles = useStyles();
  // With the warning showing, Enter must not make the choice.
  const field = { control, onSubmitEditing: duplicate ? undefined : save };
  return (
    <>
      <FormTextField {...field} name="name" kind="name" label={t`Name`} autoFocus={autoFocus} />
      <View style={styles.pair}>
        <FormSelect
          control={control}
          name="country"
          label={t`Country`}
          options={countries}
          style={styles.country}
        />
        <FormTextField {...field} name="phone" kind="phone" label={t`Phone`} style={styles.grows} />
      </View>
      <FormTextField {...field} name="email" kind="email" label={t`E-mail`} />
      <FormTextField {...field} name="company" kind="name" label={t`Company`} />
      <View style={styles.pair}>
        <FormTextField
          {...field}
          name="value"
          kind="money"
          label={t`Value`}
          trailing={<Text color="muted">{account.currency}</Text>}
          style={styles.grows}
        />
        <FormSelect
          control={control}
          name="stageId"
          label={t`Stage`}
          options={stages}
          style={styles.grows}
        />
      </View>
      {errors.root?.message && <InlineError message={errors.root.message} />}
    </>
  );
}

/** Save, or in its place the duplicate warning and its two ways on. */
export function QuickAddActions({
  duplicate,
  save,
  onLeave,
}: QuickAdd & { onLeave: () => void }): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  if (!duplicate) return <Button label={t`Save`} variant="primary" onPress={save} />;
  const { name, leadId } = duplicate;
  function openExisting() {
    onLeave();
    router.navigate(leadHref(leadId));
  }
  return (
    <View role="alert" style={styles.warning}>
      <Banner tone="warning" message={t`${name} already has this phone or e-mail address.`} />
      <View style={styles.pair}>
        <Button label={t`Add another lead`} onPress={save} style={styles.grows} />
        <Button
          label={t`Open existing`}
          variant="primary"
          onPress={openExisting}
          style={styles.grows}
        />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  pair: { flexDirection: 'row', gap: space.sm },
  country: { width: 124 },
  grows: { flex: 1 },
  warning: { flexGrow: 1, flexShrink: 1, gap: space.sm },
}));
