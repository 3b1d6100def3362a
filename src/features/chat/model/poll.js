export function countVotes(poll) {
  return poll.options.reduce((total, option) => total + option.voteCount, 0);
}

/** Moves the member's one vote to `optionIndex`. */
export function applyVote(message, userId, optionIndex) {
  const options = message.poll.options.map((option, index) => {
    const otherVoterIds = option.voterIds.filter(id => id !== userId);
    const voterIds =
      index === optionIndex ? [...otherVoterIds, userId] : otherVoterIds;
    // `voteCount` can exceed `voterIds.length`, which omits blocked members.
    const voteCount =
      option.voteCount + voterIds.length - option.voterIds.length;
    return { ...option, voterIds, voteCount };
  });
  return { ...message, poll: { ...message.poll, options } };
}
