import { accountStatus, trialDaysLeft } from '@crm/core/accounts';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useNow, useServerButton, useServerQuery, useViewer } from '@/data';
import { SettingsPage } from '@/features/settings/settings-page';
import { useSentence } from '@/i18n';
import { Badge, Banner, Button, InlineError, ListRow, Row, Section, Text, toast } from '@/ui';

interface Subscription {
  planId: string | null;
  plans: { id: string; name: string; description: string }[];
  takesPayment: boolean;
}

export function SubscriptionPage(): ReactNode {
  const { t } = useLingui();
  const sentence = useSentence();
  const press = useServerButton();
  const now = useNow();
  const { account, member } = useViewer();
  const { data, error, refetch } = useServerQuery<Subscription>('/subscription');
  const isAdmin = member.role === 'admin';
  const headlines = {
    trial: plural(trialDaysLeft(account, now), {
      one: '# day left in your trial',
      other: '# days left in your trial',
    }),
    active: t`You are subscribed`,
    expired: t`Your trial or subscription has ended`,
  };

  async function restore() {
    const restored = await press<Subscription>('POST', '/subscription/restore');
    if (restored)
      toast(
        restored.planId
          ? t`Your subscription is active`
          : t`No purchase was found for this account`,
      );
  }

  return (
    <SettingsPage name="subscription">
      <Text variant="title">{headlines[accountStatus(account, now)]}</Text>
      {error && <InlineError message={error.message} onRetry={refetch} />}
      {data && !data.takesPayment && (
        <Banner
          message={t`This server takes no payment. Subscribing is free, and only lifts the trial’s limit.`}
        />
      )}
      {data && (
        <Section title={t`Plans`} footer={isAdmin ? undefined : t`Ask an admin to subscribe.`}>
          {data.plans.map(({ id: planId, name, description }) => (
            <ListRow
              key={planId}
              title={sentence(name)}
              subtitle={sentence(description)}
              trailing={
                planId === data.planId ? (
                  <Badge tone="success" label={t`Your plan`} />
                ) : (
                  <Button
                    label={t`Subscribe`}
                    variant="primary"
                    disabled={!isAdmin}
                    onPress={() => press('POST', '/subscription', { planId })}
                  />
                )
              }
            />
          ))}
        </Section>
      )}
      <Row>
        <Button label={t`Restore`} onPress={restore} />
      </Row>
    </SettingsPage>
  );
}
