const PAGE_SIZE = 30;
const CHANGES_PAGE_SIZE = 100;

/**
 * A stand-in for the chat server with one group chat. It follows docs/websocket.md
 * for text messages, reactions, removals and read markers, and knows no transport:
 * `connect` takes a function that delivers a frame.
 */
export class InMemoryHub {
  channelId = 'channel-1';
  messages = [];
  revision = 0;
  readSequencesByUserId = new Map();
  frameListeners = new Set();

  /** @returns {{ send: (event: object) => void, close: () => void }} */
  connect(userId, deliverFrame) {
    this.frameListeners.add(deliverFrame);
    deliverFrame({ type: 'ready' });
    return {
      send: event => this.handleEvent(userId, event, deliverFrame),
      close: () => this.frameListeners.delete(deliverFrame),
    };
  }

  handleEvent(userId, event, deliverFrame) {
    const acknowledge = message =>
      deliverFrame({ type: 'ack', clientId: event.clientId, message });
    switch (event.type) {
      case 'ping':
        return deliverFrame({ type: 'pong' });
      case 'message':
        return acknowledge(this.postMessage(userId, event));
      case 'reaction':
        return acknowledge(this.setReaction(userId, event));
      case 'delete':
        return acknowledge(
          this.editMessage(event.messageId, {
            isRemoved: true,
            text: '',
            reactions: [],
          }),
        );
      case 'read':
        return this.moveReadMarker(userId, event, deliverFrame);
      default:
        throw new Error(`InMemoryHub does not handle type=${event.type}`);
    }
  }

  postMessage(userId, { clientId, kind, text }) {
    const duplicate = this.messages.find(
      item => item.clientId === clientId && item.sender.id === userId,
    );
    if (duplicate) {
      return duplicate;
    }
    this.revision += 1;
    const sequence = this.messages.length + 1;
    const message = {
      id: `message-${sequence}`,
      channelId: this.channelId,
      clientId,
      sequence,
      revision: this.revision,
      kind,
      sender: { id: userId, firstName: userId, avatarUrl: null },
      text,
      replyTo: null,
      reactions: [],
      isRemoved: false,
      createdAt: new Date().toISOString(),
    };
    this.messages.push(message);
    this.broadcastFrame({ type: 'message', message });
    return message;
  }

  setReaction(userId, { messageId, emoji }) {
    const { reactions } = this.messages.find(item => item.id === messageId);
    const others = reactions.filter(reaction => reaction.userId !== userId);
    return this.editMessage(messageId, {
      reactions: emoji ? [...others, { userId, emoji }] : others,
    });
  }

  editMessage(messageId, changes) {
    const index = this.messages.findIndex(item => item.id === messageId);
    this.revision += 1;
    const message = {
      ...this.messages[index],
      ...changes,
      revision: this.revision,
    };
    this.messages[index] = message;
    this.broadcastFrame({ type: 'message_update', message });
    return message;
  }

  moveReadMarker(userId, { channelId, sequence }, deliverFrame) {
    if (sequence > this.getReadSequence(userId)) {
      this.readSequencesByUserId.set(userId, sequence);
      deliverFrame({ type: 'read', channelId, userId, sequence });
    }
  }

  broadcastFrame(frame) {
    this.frameListeners.forEach(deliverFrame => deliverFrame(frame));
  }

  getReadSequence(userId) {
    return this.readSequencesByUserId.get(userId) ?? 0;
  }

  /** Returns the body of `GET path?query`. */
  handleRequest(userId, path, query = {}) {
    const channelPath = `/channels/${this.channelId}`;
    switch (path) {
      case '/channels':
        return { results: [this.getChannel(userId)], next: null };
      case channelPath:
        return this.getChannel(userId);
      case `${channelPath}/messages`:
        return this.getMessagePage(query);
      case `${channelPath}/changes`:
        return this.getChanges(query);
      default:
        throw new Error(`InMemoryHub does not handle path=${path}`);
    }
  }

  getChannel(userId) {
    const lastReadSequence = this.getReadSequence(userId);
    const unreadMessages = this.messages
      .slice(lastReadSequence)
      .filter(message => message.sender.id !== userId && !message.isRemoved);
    return {
      id: this.channelId,
      kind: 'group',
      lastMessage: this.messages.at(-1) ?? null,
      revision: this.revision,
      historyVersion: 0,
      lastReadSequence,
      peerReadSequence: null,
      unreadCount: unreadMessages.length,
    };
  }

  getMessagePage({ before = Infinity, limit = PAGE_SIZE }) {
    const results = this.messages
      .filter(message => message.sequence < before)
      .slice(-limit)
      .reverse();
    const oldestSequence = results.at(-1)?.sequence;
    return {
      results,
      next: oldestSequence > 1 ? oldestSequence : null,
      revision: this.revision,
      historyVersion: 0,
    };
  }

  getChanges({ afterRevision }) {
    const changed = this.messages
      .filter(message => message.revision > afterRevision)
      .sort((first, second) => first.revision - second.revision);
    const results = changed.slice(0, CHANGES_PAGE_SIZE);
    const hasMore = changed.length > results.length;
    return {
      results,
      revision: hasMore ? results.at(-1).revision : this.revision,
      hasMore,
      historyVersion: 0,
    };
  }
}
