import { applyDecorators, Header } from '@nestjs/common';
import { ApiProduces } from '@nestjs/swagger';

/** Marks a route that returns the result of `renderPage`. */
export function HtmlPage(): MethodDecorator {
  return applyDecorators(Header('Content-Type', 'text/html; charset=utf-8'), ApiProduces('text/html'));
}
