import type { Lead } from '@crm/core/leads';
import { fold } from '@crm/core/search';
import { fillPlaceholders, placeholderSubject, type Template } from '@crm/core/templates';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import Settings from 'lucide-react-native/icons/settings';
import { useState, type ReactNode } from 'react';
import { useClient, useRows, type Draft } from '@/data';
import { Banner, IconButton, ListRow, Menu } from '@/ui';

const MOST_SUGGESTED = 4;

interface Templates {
  all: Template[];
  /** Those that a draft beginning with `/` asks for. */
  matches: Template[];
  insert: (template: Template) => Promise<boolean>;
  /** The placeholders that had no value, while their text is still in the draft. */
  empty: string[];
}

export function useTemplates(
  lead: Lead,
  [text, setText]: Draft,
  onInserted: () => void,
): Templates {
  const { replica } = useClient();
  const all = [...useRows('templates')].sort((a, b) => a.name.localeCompare(b.name));
  const [filled, setFilled] = useState({ text: '', empty: [] as string[] });
  const isAsking = text.startsWith('/');
  const matches = isAsking
    ? all.filter(({ name }) => fold(name).includes(fold(text.slice(1))))
    : [];

  async function insert({ body }: Template) {
    if (!replica.reading) return false;
    const result = fillPlaceholders(body, await placeholderSubject(replica.reading.store, lead));
    setText(text === '' || matches.length > 0 ? result.text : `${text.trimEnd()} ${result.text}`);
    setFilled(result);
    onInserted();
    return true;
  }

  return { all, matches, insert, empty: text.includes(filled.text) ? filled.empty : [] };
}

export function TemplatesButton({ all, insert }: Templates): ReactNode {
  const { t } = useLingui();
  const items = [
    ...all.map((template) => ({ label: template.name, onSelect: () => void insert(template) })),
    {
      label: t`Manage templates`,
      icon: Settings,
      onSelect: () => router.navigate('/settings/templates'),
    },
  ];
  return (
    <Menu
      title={t`Templates`}
      items={items}
      trigger={(props) => <IconButton {...props} icon={FileText} label={t`Templates`} />}
    />
  );
}

export function TemplateHints({ matches, insert, empty }: Templates): ReactNode {
  const { t } = useLingui();
  const placeholders = empty.join(', ');
  return (
    <>
      {matches.slice(0, MOST_SUGGESTED).map((template) => (
        <ListRow
          key={template.id}
          icon={FileText}
          title={template.name}
          subtitle={template.body}
          onPress={() => insert(template)}
        />
      ))}
      {empty.length > 0 && (
        <Banner
          tone="warning"
          message={t`This lead has no value for ${placeholders}. Check the text before sending.`}
        />
      )}
    </>
  );
}
