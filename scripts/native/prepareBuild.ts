// Gradle and Xcode run this before each build, with the build configuration as its argument.
import { buildContent } from '../../content/buildContent';

const isRelease = process.argv[2] === 'Release';
const serverUrl = process.env.WIRD_SERVER_URL;

if (isRelease && !serverUrl?.startsWith('https://')) {
  throw new Error(
    `WIRD_SERVER_URL must be an HTTPS URL in a release, received ${serverUrl}`,
  );
}
void buildContent({ isRelease });
