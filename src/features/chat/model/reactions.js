import rules from '../../../constants/rules.json';

export const REACTION_EMOJIS = rules.limits.reactionEmojis;

export function getOwnReaction(message, userId) {
  return message.reactions.find(item => item.userId === userId)?.emoji ?? null;
}

/** Sets the member's one reaction, or removes it when `emoji` is null. */
export function applyReaction(message, userId, emoji) {
  const others = message.reactions.filter(item => item.userId !== userId);
  return {
    ...message,
    reactions: emoji === null ? others : [...others, { userId, emoji }],
  };
}

/** @returns {{ emoji: string, count: number, isOwn: boolean }[]} in the picker's order */
export function countReactions(message, userId) {
  const ownEmoji = getOwnReaction(message, userId);
  return REACTION_EMOJIS.map(emoji => ({
    emoji,
    count: message.reactions.filter(item => item.emoji === emoji).length,
    isOwn: emoji === ownEmoji,
  })).filter(({ count }) => count > 0);
}
