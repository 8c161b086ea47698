import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {type Article, articleSchema, assetTypeSchema} from '@permea/domain';
import matter from 'gray-matter';
import {marked} from 'marked';
import * as z from 'zod';

type ArticleContent = Omit<Article, 'updatedAt'>;

export const ARTICLES_DIRECTORY = path.resolve(__dirname, '../../content/articles');

const articleFileSchema = z.object({
  id: z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'Expected a kebab-case file name'),
  // Strict, because a misspelled assetType key would otherwise parse as an absent field.
  frontMatter: z.strictObject({
    section: articleSchema.shape.section,
    assetType: assetTypeSchema.optional(),
    title: z.string().trim().min(1),
  }),
  body: z.string().trim().min(1),
});

function parseArticle(id: string, source: string): ArticleContent {
  const {data, content} = matter(source);
  const {frontMatter, body} = articleFileSchema.parse({id, frontMatter: data, body: content});
  return {id, ...frontMatter, body: marked.parse(body, {async: false})};
}

function readArticle(filePath: string): ArticleContent {
  const source = readFileSync(filePath, 'utf8');
  try {
    return parseArticle(path.basename(filePath, '.md'), source);
  } catch (error) {
    const details = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    throw new Error(`Invalid article ${filePath}:\n${details}`, {cause: error});
  }
}

/**
 * Reads every Markdown file in `directory`, with the file name as `id` and the body as HTML.
 * Throws on the first invalid file, naming the file and the field.
 */
export function readArticles(directory: string): ArticleContent[] {
  return readdirSync(directory)
    .filter(fileName => path.extname(fileName) === '.md')
    .map(fileName => readArticle(path.join(directory, fileName)));
}
