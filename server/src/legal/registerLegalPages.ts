import {
  fillTemplate,
  LANGUAGES,
  type Language,
} from '@finalka/domain/common/language';
import {
  getLegalPagePath,
  LEGAL_PAGE_NAMES,
  type LegalPageName,
} from '@finalka/domain/legal/pages';
import type {FastifyInstance} from 'fastify';
import mustache from 'mustache';
import type {Config} from '../config';
import {getRequestLanguage} from '../http/input';
import {ENGLISH_TEXTS} from './englishTexts';
import {PAGE_TEMPLATE} from './pageTemplate';
import {RUSSIAN_TEXTS} from './russianTexts';

const TEXTS = {en: ENGLISH_TEXTS, ru: RUSSIAN_TEXTS};

function renderPage(
  name: LegalPageName,
  language: Language,
  config: Config,
): string {
  const {appLinkLabel, pages} = TEXTS[language];
  const settings = {
    operatorName: config.OPERATOR_NAME,
    operatorContact: config.OPERATOR_CONTACT,
    publicUrl: config.PUBLIC_URL,
  };
  return mustache.render(PAGE_TEMPLATE, {
    language,
    appLinkLabel,
    title: pages[name].title,
    sections: pages[name].sections.map(({heading, paragraphs}) => ({
      heading,
      paragraphs: paragraphs.map(paragraph =>
        fillTemplate(paragraph, settings),
      ),
    })),
  });
}

export function registerLegalPages(app: FastifyInstance, config: Config): void {
  for (const name of LEGAL_PAGE_NAMES) {
    app.get<{Querystring: {lang?: unknown}}>(
      getLegalPagePath(name),
      (request, reply) => {
        const language =
          LANGUAGES.find(candidate => candidate === request.query.lang) ??
          getRequestLanguage(request);
        return reply
          .type('text/html; charset=utf-8')
          .header('cache-control', 'no-cache')
          .send(renderPage(name, language, config));
      },
    );
  }
}
