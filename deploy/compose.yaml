# One machine: nginx, two shop processes and PostgreSQL. See docs/production.md.
name: giftshop

services:
  proxy:
    image: nginx:1.28
    restart: unless-stopped
    ports: ['80:80', '443:443']
    volumes:
      - ./nginx.conf:/etc/nginx/conf.d/default.conf:ro
      - ./tls:/etc/nginx/tls:ro
    depends_on:
      shop: { condition: service_healthy, restart: true }

  shop:
    build: { context: .., dockerfile: deploy/Dockerfile }
    restart: unless-stopped
    init: true
    deploy: { replicas: 2 }
    stop_grace_period: 60s
    env_file: .env
    environment:
      DATABASE_URL: postgres://giftshop:${POSTGRES_PASSWORD:?set it in .env}@database/giftshop
      TRUSTED_PROXIES: 172.28.0.0/24
    volumes: ['media:/data', 'backups:/backups']
    depends_on:
      database: { condition: service_healthy }

  database:
    image: postgres:15
    restart: unless-stopped
    shm_size: 256mb
    environment:
      POSTGRES_USER: giftshop
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?set it in .env}
    volumes: ['database:/var/lib/postgresql/data']
    healthcheck:
      test: [CMD, pg_isready, -h, 127.0.0.1, -U, giftshop]
      interval: 5s

networks:
  default:
    ipam: { config: [{ subnet: 172.28.0.0/24 }] }

volumes:
  database:
  media:
  backups:
