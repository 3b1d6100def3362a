import { i18n } from '../../../i18n';
import { formatDateTime, formatDuration } from '../../../i18n/format';

const PREVIEW_ICONS = {
  photo: 'image-outline',
  voice: 'microphone',
  poll: 'poll',
  spot: 'map-marker-outline',
  ice_breaker: 'creation',
  plan: 'calendar-star',
};

export function getSenderName(message) {
  return message.sender?.firstName ?? i18n.t('common.deletedMember');
}

export function formatSystemMessage({ key, params }) {
  return i18n.t(`systemMessages.${key}`, {
    replace: {
      ...params,
      name: params.name ?? i18n.t('common.deletedMember'),
      startsAt: params.startsAt && formatDateTime(params.startsAt),
    },
  });
}

/** The message's own words, or an empty string if it has none. */
export function getPlainText(message) {
  return message.text || message.poll?.question || message.spot?.name || '';
}

/** One line that stands for a message of any kind, without its sender. */
export function summarizeMessage(message) {
  if (message.isRemoved) {
    return i18n.t('chat.preview.removed');
  }
  if (message.system) {
    return formatSystemMessage(message.system);
  }
  if (message.iceBreaker) {
    return i18n.t(message.iceBreaker.key);
  }
  if (message.voice) {
    const duration = formatDuration(message.voice.durationMs);
    return i18n.t('chat.preview.voiceWithDuration', { duration });
  }
  return getPlainText(message) || i18n.t(`chat.preview.${message.kind}`);
}

/** The second line of a row in Chats. */
export function getChannelPreview({ kind, lastMessage: message }, userId) {
  if (!message) {
    return { text: i18n.t('chat.list.noMessages') };
  }
  const text = summarizeMessage(message);
  if (message.isRemoved || message.system) {
    return { text };
  }
  const icon = PREVIEW_ICONS[message.kind];
  if (message.iceBreaker) {
    return { text, icon };
  }
  if (message.sender?.id === userId) {
    return { text: i18n.t('chat.preview.own', { text }), icon };
  }
  if (kind === 'direct') {
    return { text, icon };
  }
  const name = getSenderName(message);
  if (message.poll) {
    return { text: i18n.t('chat.preview.startedPoll', { name }) };
  }
  if (message.spot) {
    return { text: i18n.t('chat.preview.suggestedSpot', { name }) };
  }
  return { text: i18n.t('chat.preview.named', { name, text }), icon };
}

/** The `replyTo` of a reply to `message`, in the server's shape. */
export function createQuote(message) {
  return {
    id: message.id,
    sequence: message.sequence,
    kind: message.kind,
    senderId: message.sender?.id ?? null,
    senderName: message.sender?.firstName ?? null,
    text: getPlainText(message),
  };
}

export function summarizeQuote(quote) {
  return quote.text || i18n.t(`chat.preview.${quote.kind}`);
}
