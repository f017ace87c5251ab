import { buildContent } from './buildContent';

void buildContent({ isRelease: false });
