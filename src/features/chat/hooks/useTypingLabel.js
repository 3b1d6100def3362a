import { useTranslation } from 'react-i18next';

import { useTypistNames } from '../store/useTypingStore';

/** "typing…", "Zoe is typing…", or null while nobody is. */
export function useTypingLabel(channel) {
  const { t } = useTranslation();
  const names = useTypistNames(channel.id);
  if (names.length === 0) {
    return null;
  }
  if (channel.kind === 'direct') {
    return t('chat.header.typing');
  }
  return names.length === 1
    ? t('chat.header.namedTyping', { name: names[0] })
    : t('chat.header.severalTyping');
}
