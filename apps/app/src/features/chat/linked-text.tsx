import { Link, type ExternalPathString } from 'expo-router';
import { tokenize } from 'linkifyjs';
import type { ReactNode } from 'react';
import { Text, useTheme } from '@/ui';

const SAFE_LINK = /^(https?|mailto):/i;

/** Someone's own words, with the web and e-mail addresses in them as links. */
export function LinkedText({ text }: { text: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <Text selectable>
      {tokenize(text).map((token, index) => {
        const href = token.isLink ? token.toHref('https') : '';
        if (!SAFE_LINK.test(href)) return token.toString();
        return (
          <Link
            key={index}
            href={href as ExternalPathString}
            target="_blank"
            rel="noopener noreferrer"
            style={{ color: colors.accent, textDecorationLine: 'underline' }}
          >
            {token.toString()}
          </Link>
        );
      })}
    </Text>
  );
}
