export const PAGE_TEMPLATE = `<!doctype html>
<html lang="{{language}}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <link rel="icon" href="/favicon.svg" type="image/svg+xml">
    <title>{{title}}</title>
    <style>
      :root { color-scheme: light dark; --page: #f4f4f5; --card: #fff; --text: #16181b; }
      @media (prefers-color-scheme: dark) { :root { --page: #16181b; --card: #232529; --text: #fff; } }
      body { margin: 0; background: var(--page); color: var(--text); font: 16px/1.5 system-ui, sans-serif; }
      main { max-width: 640px; margin: auto; padding: 20px; overflow-wrap: anywhere; }
      h1 { font-size: 24px; line-height: 1.25; }
      h2 { font-size: 18px; margin-bottom: 0; }
      section { margin-bottom: 12px; padding: 1px 20px; border-radius: 24px; background: var(--card); }
      a { display: block; padding: 12px; border-radius: 24px; background: #bcdc64; color: #16181b;
        font-weight: 600; text-align: center; text-decoration: none; }
    </style>
  </head>
  <body>
    <main>
      <h1>{{title}}</h1>
      {{#sections}}
      <section>
        <h2>{{heading}}</h2>
        {{#paragraphs}}<p>{{.}}</p>{{/paragraphs}}
      </section>
      {{/sections}}
      <a href="/">{{appLinkLabel}}</a>
    </main>
  </body>
</html>`;
