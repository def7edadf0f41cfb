import { describeInstruction, type Instruction } from './instruction';

const STAGES = { early: 0, near: 1, now: 2 };
const STREET_NEAR_KM = 0.5;
const APPROXIMATE_NEAR_KM = 2;
const MIN_NOW_KM = 0.06;
const NOW_LEAD_TIME_HOURS = 6 / 3600;
/** A first prompt slightly before the `near` distance replaces the one that would interrupt it. */
const FIRST_PROMPT_MARGIN = 1.5;

/** What was said last. Each subject is announced at most once for each stage, in rising order. */
export interface Prompt {
  subject: string;
  stage: number;
  text: string;
}

/** Speech engines read "m" as a letter, or as miles or minutes. */
function spellOutUnits(text: string): string {
  return text.replace(
    /([\d.,]*\d) (k?)m\b/g,
    (_match, amount: string, prefix: string) =>
      `${amount} ${prefix ? 'kilometre' : 'metre'}${amount === '1' ? '' : 's'}`,
  );
}

/** Returns `previous` itself when there is nothing new to say. */
export function advancePrompt(
  previous: Prompt | null,
  instruction: Instruction,
  speedKmh: number,
): Prompt {
  const { kind } = instruction;
  const subject = kind === 'step' ? `step at ${instruction.step.alongKm}` : kind;
  const isRepeat = previous?.subject === subject;
  let stage = STAGES.early;
  let text = describeInstruction(instruction).sentence;

  if (kind === 'step') {
    const { step, distanceKm } = instruction;
    const isStreet = step.roadDataLevel === 'street';
    const nearKm = isStreet ? STREET_NEAR_KM : APPROXIMATE_NEAR_KM;
    if (isStreet && distanceKm <= Math.max(MIN_NOW_KM, speedKmh * NOW_LEAD_TIME_HOURS)) {
      stage = STAGES.now;
      text = step.instruction;
    } else if (distanceKm <= nearKm * (isRepeat ? 1 : FIRST_PROMPT_MARGIN)) {
      stage = STAGES.near;
    }
  }
  if (isRepeat && stage <= previous.stage) return previous;
  return { subject, stage, text: spellOutUnits(text) };
}
