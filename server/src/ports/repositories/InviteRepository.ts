import type { InviteTarget } from '@ghatline/domain/invites/schemas';

export interface InviteRepository {
  findTarget(code: string): Promise<InviteTarget | null>;
  findCode(target: InviteTarget): Promise<string | null>;
  /** Changes nothing if the code is taken or the target already has one. */
  insertCode(target: InviteTarget, code: string): Promise<void>;
  deleteCode(target: InviteTarget): Promise<void>;
}
