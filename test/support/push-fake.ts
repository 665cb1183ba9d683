/** Records what would be sent. A test scripts a token's outcome by adding it to one of the sets. */
export function createPushFake() {
  const sentMessages = [];
  const invalidTokens = new Set();
  const failingTokens = new Set();
  return {
    sentMessages,
    invalidTokens,
    failingTokens,
    listMessages: (deviceToken) =>
      sentMessages.filter((message) => message.deviceToken === deviceToken),
    async sendPush(message) {
      if (failingTokens.has(message.deviceToken))
        throw new Error('The push transport is unavailable');
      if (invalidTokens.has(message.deviceToken)) return 'invalid_token';
      sentMessages.push(message);
      return 'sent';
    },
  };
}
