export interface WorkingHours {
  /** 0 is Sunday. */
  days: number[];
  /** Minutes after midnight. */
  from: number;
  to: number;
}
