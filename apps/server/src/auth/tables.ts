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
    createdAt: number;
    lastSeenAt: number;
  };
  throttles: { key: string; attempts: number; resetsAt: number };
}
