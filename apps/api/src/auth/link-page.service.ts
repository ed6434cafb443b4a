import { Injectable } from '@nestjs/common';
import { Clock } from '../adapters/clock';
import { AppConfig } from '../config/app-config';
import type { SignInLinkRow } from '../database/schema';
import { loadTemplate } from '../pages/load-template';
import { renderPage } from '../pages/render-page';
import { selectBrowserLanguage } from '../pages/select-browser-language';
import { addTokenParameter } from './add-token-parameter';
import { findLinkRefusal } from './find-link-refusal';
import { LINK_PAGE_TEXTS, type LinkStatus } from './link-page-texts';
import { SignInLinksService } from './sign-in-links.service';

interface LinkPageContent {
  message: string;
  /** The template does not escape `url`: a `URL` percent-encodes the quotes and brackets of its parameters. */
  buttons: { label: string; url: URL }[];
  note: string;
}

const renderContent = loadTemplate<LinkPageContent>('sign-in-link');

/** The page behind a rider's link. It consumes nothing, because mail scanners open links before riders do. */
@Injectable()
export class LinkPageService {
  constructor(
    private readonly clock: Clock,
    private readonly config: AppConfig,
    private readonly links: SignInLinksService,
  ) {}

  async renderLinkPage(token: string, acceptLanguage?: string): Promise<string> {
    const link = await this.links.findLink('rider', token);
    const language = link?.language ?? selectBrowserLanguage(acceptLanguage);
    const texts = LINK_PAGE_TEXTS[language];
    const { title, message } = texts[this.getLinkStatus(link)];
    const buttons = this.config.signInTargets.map(({ label = texts.openApp, url }) => ({
      label,
      url: addTokenParameter(url, token),
    }));
    return renderPage({
      language,
      title,
      contentHtml: renderContent({ message, buttons, note: texts.note }),
    });
  }

  private getLinkStatus(link: SignInLinkRow | undefined): LinkStatus {
    if (!link) return 'link_invalid';
    return findLinkRefusal(link, this.clock.getNow()) ?? 'valid';
  }
}
