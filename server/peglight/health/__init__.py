"""The load balancer's health check."""
