import type { Bot } from '@crm/core/automation';
import { newId } from '@crm/core/values';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import BotIcon from 'lucide-react-native/icons/bot';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useRows } from '@/data';
import { SettingsPage } from '@/features/settings/settings-page';
import { Badge, Button, ListRow, Section } from '@/ui';
import { BotEditor } from './bot-editor';
import { useStarterBots } from './starter-bots';

export function BotsPage(): ReactNode {
  const { t } = useLingui();
  const bots = [...useRows('bots')].sort((a, b) => a.name.localeCompare(b.name));
  const starters = useStarterBots();
  const [edited, setEdited] = useState<Bot>();
  const begin = ({ name, steps }: Pick<Bot, 'name' | 'steps'>) =>
    setEdited({ id: newId(), name, steps, active: steps.length > 0 });
  return (
    <SettingsPage
      name="bots"
      actions={
        <Button
          icon={Plus}
          label={t`New bot`}
          variant="primary"
          onPress={() => begin({ name: '', steps: [] })}
        />
      }
    >
      {bots.length > 0 && (
        <Section title={t`Your bots`}>
          {bots.map((bot) => (
            <ListRow
              key={bot.id}
              icon={BotIcon}
              title={bot.name}
              subtitle={plural(bot.steps.length, { one: '# step', other: '# steps' })}
              trailing={
                <Badge
                  tone={bot.active ? 'success' : 'neutral'}
                  label={bot.active ? t`Active` : t`Off`}
                />
              }
              onPress={() => setEdited(bot)}
            />
          ))}
        </Section>
      )}
      <Section
        title={t`Start from a ready-made bot`}
        footer={t`Launch a bot from a chat, or with a rule under a column of the pipeline.`}
      >
        {starters.map((starter) => (
          <ListRow
            key={starter.name}
            icon={Plus}
            title={starter.name}
            subtitle={starter.about}
            onPress={() => begin(starter)}
          />
        ))}
      </Section>
      {edited && <BotEditor initial={edited} onClose={() => setEdited(undefined)} />}
    </SettingsPage>
  );
}
