import type { SosFix } from '@ghatline/domain/sos/fix';
import type {
  RecipientStatus,
  SosAlert,
  SosEndState,
  SosRecipient,
} from '@ghatline/domain/sos/schemas';

export interface SosGroup {
  /** Active rides first. Empty when the group is the rider's clubs. */
  rideIds: string[];
  names: string[];
  userIds: string[];
  /** Those who get an SMS unless their app confirms the alert. */
  smsUserIds: string[];
}

export interface SosPosition extends SosFix {
  placeLabel: string;
}

export interface SosAlertRecord extends Omit<SosAlert, 'recipients' | 'group'> {
  linkToken: string;
  groupUserIds: string[];
  groupNames: string[];
}

type SosAlertDraft = Partial<SosPosition> &
  Pick<
    SosAlertRecord,
    | 'id'
    | 'userId'
    | 'rideId'
    | 'linkToken'
    | 'groupUserIds'
    | 'groupNames'
    | 'createdAt'
    | 'expiresAt'
  >;

export type SmsStatus = Exclude<RecipientStatus, 'confirmed'>;

export type RecipientKey = Pick<SosRecipient, 'id' | 'kind'>;

export interface SmsRecipient extends RecipientKey {
  alertId: string;
  /** Null for a rider who has deleted their account. */
  phone: string | null;
  smsStatus: SmsStatus;
}

/** No read returns an active alert whose sender has deleted their account. */
export interface SosRepository {
  /** The others on the rider's active rides, and checked-in rides that start after `expiryCutoff`. */
  getRideGroup(userId: string, expiryCutoff: Date): Promise<SosGroup>;
  getClubGroup(userId: string): Promise<SosGroup>;

  /** Returns false, and changes nothing, if an alert with this id exists. */
  insertAlert(alert: SosAlertDraft): Promise<boolean>;
  findAlert(alertId: string): Promise<SosAlertRecord | null>;
  findAlerts(alertIds: string[]): Promise<SosAlertRecord[]>;
  findAlertByToken(linkToken: string): Promise<SosAlertRecord | null>;
  findLatestAlert(userId: string): Promise<SosAlertRecord | null>;
  /** Serialises the alert's end with the changes of its recipients. */
  lockAlert(alertId: string): Promise<SosAlertRecord | null>;
  /** The live alerts that the rider sent or received, newest first. */
  listLiveAlerts(userId: string, now: Date): Promise<SosAlertRecord[]>;
  /** Moves each live alert of the rider that has no newer fix. Returns their ids. */
  updatePositions(userId: string, position: SosPosition, now: Date): Promise<string[]>;
  /** Ends the alert, and its sender's earlier ones that are still active. Returns their ids. */
  endAlerts(
    alert: Pick<SosAlert, 'userId' | 'createdAt'>,
    state: SosEndState,
    now: Date,
  ): Promise<string[]>;

  /** Copies the sender's contacts as `queued`, and adds `userIds` as `waiting`. Returns the contacts. */
  insertRecipients(alertId: string, senderId: string, userIds: string[]): Promise<RecipientKey[]>;
  listRecipients(alertId: string): Promise<SosRecipient[]>;
  listRecipientKeys(alertIds: string[], statuses: SmsStatus[]): Promise<RecipientKey[]>;
  findSmsRecipient(recipientId: string): Promise<SmsRecipient | null>;
  setSmsStatus(recipientId: string, status: SmsStatus): Promise<void>;
  /** Changes the `waiting` riders who have not confirmed the alert to `queued`, and returns them. */
  queueUnconfirmedRiders(alertId: string): Promise<RecipientKey[]>;

  /** Keeps an earlier `respondedAt`. */
  saveConfirmation(alertId: string, userId: string, respondedAt: Date | null): Promise<void>;
  countConfirmations(alertId: string): Promise<number>;
}
