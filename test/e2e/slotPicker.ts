import type {LabelledSlot} from '../helpers/labelledSlots';
import {expect, type AppPage} from './fixtures';

export async function selectDate(app: AppPage, slot: LabelledSlot, nextMonthLabel = 'Next month') {
  await expect(app.getButton(nextMonthLabel)).toBeVisible();
  if (!(await app.getHeading(slot.monthLabel).isVisible())) {
    await app.getButton(nextMonthLabel).click();
  }
  await app.getRadio(slot.dateLabel).click();
}

export async function selectSlot(app: AppPage, slot: LabelledSlot, nextMonthLabel?: string) {
  await selectDate(app, slot, nextMonthLabel);
  await app.getRadio(slot.timePattern).click();
}
