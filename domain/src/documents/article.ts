import * as z from 'zod';
import {assetTypeSchema} from './asset';
import {makeOptional, timestampSchema} from './fields';

export const ARTICLE_SECTIONS = ['faq', 'troubleshooting', 'documentation'] as const;

export const articleSchema = z.object({
  id: z.string(),
  section: z.enum(ARTICLE_SECTIONS),
  assetType: makeOptional(assetTypeSchema),
  title: z.string(),
  body: z.string(),
  updatedAt: timestampSchema,
});
export type Article = z.infer<typeof articleSchema>;
export type ArticleSection = Article['section'];
