import type { ColorCounts } from '@/domain/card/color';

export interface StudyList {
  id: string;
  name: string;
  createdAt: string;
  updatedAt: string;
}

export interface ListSummary extends ColorCounts {
  id: string;
  name: string;
}
