import {program} from 'commander';
import {applicationDefault, initializeApp} from 'firebase-admin/app';
import {getFirestore} from 'firebase-admin/firestore';
import {uploadArticles} from './articles/uploadArticles';

async function runUpload({project}: {project: string}): Promise<void> {
  const app = initializeApp({credential: applicationDefault(), projectId: project});
  const articleCount = await uploadArticles(getFirestore(app));
  console.log(`Uploaded ${articleCount} articles to project ${project}.`);
}

program
  .name('upload-articles')
  .description('Upload content/articles/ to Firestore with Application Default Credentials.')
  .requiredOption('--project <id>', 'Firebase project id')
  .action(runUpload)
  .parseAsync()
  .catch((error: unknown) => program.error(String(error)));
