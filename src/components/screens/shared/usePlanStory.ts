import { useAdultText } from '@/i18n/menus/useAdultText';
import { useDates } from '@/i18n/menus/useDates';
import { type PlanStory, planStory } from '@/rules/entitlement';
import { useApp } from '@/store/store';

export interface ToldPlan {
  story: PlanStory;
  /** Where the plan stands, in one line. */
  summary: string;
  /** Why the toys are locked and what to do about it; null while they open. */
  advice: string | null;
}

/** The words that every screen uses for the family's plan. */
export function usePlanStory(): ToldPlan {
  const t = useAdultText();
  const dates = useDates();
  const entitlement = useApp((state) => state.entitlement);
  const story = planStory(entitlement, new Date());
  const dated = (instant: string): { date: string } => ({ date: dates.day(new Date(instant)) });

  switch (story.state) {
    case 'never':
      return { story, summary: t('plans.none'), advice: t('plans.chooseToUnlock') };
    case 'unchecked':
      return { story, summary: t('plans.connect'), advice: t('plans.lockedUntilChecked') };
    case 'ended':
      return {
        story,
        summary: story.on ? t('plans.endedOn', dated(story.on)) : t('plans.ended'),
        advice: t(story.mayHaveRenewed ? 'plans.connectIfRenewed' : 'plans.renewToUnlock'),
      };
    default: {
      const plan = t(`plans.${story.kind}`);
      const key = story.state === 'trial' ? 'plans.trialUntil' : 'plans.activeUntil';
      const summary = story.until ? t(key, { plan, ...dated(story.until) }) : plan;
      return { story, summary, advice: null };
    }
  }
}
