"""Goals, their automatic progress, and the recommendations that propose them."""
