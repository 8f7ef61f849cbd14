import { serveSite } from './site';

void serveSite('dist/pack', Number(process.argv[2] ?? 0)).then(site => console.log(site.url));
