import { newId } from '../../src/model/id';
import type { Body, ChecklistBody, TextBody } from '../../src/model/note';
import { gardenPlan } from './gardenPlan';

export const SAMPLE_CATEGORIES = {
  Home: '#6A9150',
  Work: '#5E81AC',
  Recipes: '#C4704F',
  Travel: '#A06FA0',
};

interface SampleNote {
  readonly title: string;
  readonly body: Body;
  readonly hoursOld: number;
  readonly category?: keyof typeof SAMPLE_CATEGORIES;
  readonly pinned?: boolean;
  readonly ringsTomorrow?: boolean;
}

const text = (...paragraphs: string[]): TextBody => ({
  type: 'text',
  text: paragraphs.join('\n\n'),
});

const checklist = (open: string[], done: string[]): ChecklistBody => ({
  type: 'checklist',
  items: [...open, ...done].map(item => ({
    id: newId(),
    text: item,
    checked: done.includes(item),
  })),
});

export const SAMPLE_NOTES: readonly SampleNote[] = [
  {
    title: 'Groceries',
    body: checklist(
      ['Oat milk', 'Lemons', 'Rice', 'Washing-up liquid'],
      ['Coffee', 'Eggs', 'Bread'],
    ),
    hoursOld: 0.3,
    category: 'Home',
    pinned: true,
  },
  {
    title: 'Questions for the landlord',
    body: text(
      'Boiler service, spare key, bike storage.',
      'The kitchen window still sticks when it rains. Ask whether it can be planed before spring, and who pays for the paint.',
    ),
    hoursOld: 0.8,
    category: 'Home',
    ringsTomorrow: true,
  },
  {
    title: 'Tune for the podcast intro',
    body: { type: 'audio', clip: null },
    hoursOld: 24,
    category: 'Work',
  },
  { title: 'Garden plan', body: gardenPlan, hoursOld: 4 * 24 },
  {
    title: 'Talk outline',
    body: text(
      'Open with the outage story, two minutes at most.',
      'What we measured, what surprised us, and what we would do again.',
      'Leave ten minutes for questions.',
    ),
    hoursOld: 5 * 24,
    category: 'Work',
  },
  {
    title: 'Train times',
    body: text(
      'Platform 4, change at the junction, ten minutes to spare.',
      'The last train back leaves at 22:47.',
    ),
    hoursOld: 8 * 24,
    category: 'Travel',
  },
  {
    title: 'Crème brûlée',
    body: text(
      'Six yolks, half a litre of cream, vanilla, 80 g of sugar.',
      'Bake in a water bath at 150 °C for 35 minutes, until it barely wobbles. Chill overnight, and torch just before serving.',
    ),
    hoursOld: 10 * 24,
    category: 'Recipes',
  },
  {
    title: 'Party shopping',
    body: checklist(
      ['Candles', 'Crème fraîche', 'Napkins'],
      ['Sparkling water', 'Olives'],
    ),
    hoursOld: 19 * 24,
  },
];
