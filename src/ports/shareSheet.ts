export interface ShareSheet {
  /** Shows the system's share sheet. Apps that have a subject line put `subject` there. */
  offer(message: { subject: string; text: string }): Promise<void>;
}
