export interface AuthTables {
  /** A person who can sign in. Each account that they belong to has a member with their id. */
  users: {
    id: string;
    email: string;
    passwordHash: string;
    /** Where a sign-in that names no account leads. */
    lastAccountId: string | null;
    createdAt: number;
  };
  sessions: {
    id: string;
    userId: string;
    accountId: string;
    memberId: string;
    userAgent: string | null;
    /** Set for an API key. */
    apiKeyName: string | null;
    createdAt: number;
    lastSeenAt: number;
  };
  /** Invitations and password resets. `subject` says which, and of whom. */
  links: { tokenHash: string; subject: string; expiresAt: number };
  throttles: { key: string; attempts: number; resetsAt: number };
}
