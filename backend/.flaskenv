FLASK_APP=longeron.wsgi
