export interface ChannelTables {
  /** Kept apart from the connection's own row, which every device receives. */
  connectionSecrets: { connectionId: string; accountId: string; sealed: string };
}
