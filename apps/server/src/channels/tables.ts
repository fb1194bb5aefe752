export interface ChannelTables {
  /** Kept apart from the connection's own row, which every device receives. */
  connectionSecrets: { connectionId: string; accountId: string; sealed: string };
  /** Sends that were handed to a channel and whose outcome is not recorded yet. */
  sendAttempts: { accountId: string; messageId: string; startedAt: number };
}
